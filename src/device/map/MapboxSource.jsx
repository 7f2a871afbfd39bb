import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps'
import { memo } from 'react'

const LAYERS = { circle: CircleLayer, line: LineLayer, symbol: SymbolLayer }

// The basemaps label places in this font, so its glyphs arrive with them.
const TEXT_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular']

const camelCase = (name) => name.replace(/-(.)/g, (_match, letter) => letter.toUpperCase())

function layerStyle({ layout, paint }, showsText) {
  const properties = Object.entries({ ...layout, ...paint })
  const style = Object.fromEntries(properties.map(([name, value]) => [camelCase(name), value]))
  if (!style.textField) return style
  // A native layer keeps a property that is merely left out.
  return { ...style, textFont: TEXT_FONT, textField: showsText ? style.textField : '' }
}

/** Memoised, because ShapeSource serialises all of its features on every render. */
export const MapboxSource = memo(function MapboxSource({ id, data, cluster, layers, showsText, handles }) {
  return (
    <ShapeSource
      ref={(source) => {
        handles.current[id] = source
      }}
      id={id}
      shape={data}
      cluster={Boolean(cluster)}
      clusterRadius={cluster?.radius}
      clusterMaxZoomLevel={cluster?.maxZoom}
    >
      {layers.map((layer) => {
        const Layer = LAYERS[layer.type]
        return <Layer key={layer.id} id={layer.id} filter={layer.filter} style={layerStyle(layer, showsText)} />
      })}
    </ShapeSource>
  )
})
