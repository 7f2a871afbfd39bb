import { asText, EXPORT_HEADERS } from './columns.js'

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }
const DATA_FIELDS = Object.keys(EXPORT_HEADERS.sites).filter((field) => !['name', 'lat', 'lon'].includes(field))

const escaped = (value) => asText(value).replace(/[&<>]/g, (sign) => ESCAPES[sign])

const dataElement = (site, field) =>
  `<Data name="${EXPORT_HEADERS.sites[field]}"><value>${escaped(site[field])}</value></Data>`

const placemark = (site) => `
    <Placemark>
      <name>${escaped(site.name)}</name>
      <ExtendedData>
        ${DATA_FIELDS.map((field) => dataElement(site, field)).join('\n        ')}
      </ExtendedData>
      <Point><coordinates>${site.lon},${site.lat}</coordinates></Point>
    </Placemark>`

export const writeKml = (sites) => `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
  <Document>
    <name>Receiver sites</name>${sites.map(placemark).join('')}
  </Document>
</kml>
`
