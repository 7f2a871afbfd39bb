import { useEffect, useState } from 'react'

const STYLE_PATIENCE_MS = 6000

const BASEMAPS = {
  light: { url: 'mapbox://styles/mapbox/outdoors-v12', ground: '#EEF1F2' },
  dark: { url: 'mapbox://styles/mapbox/dark-v11', ground: '#24292C' },
  satellite: { url: 'mapbox://styles/mapbox/satellite-streets-v12', ground: '#3A4A36' }
}

const plainStyle = (colour) =>
  JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colour } }]
  })

const NEXT_STAGE = {
  waiting: { styleLoaded: 'styled', failed: 'plain' },
  styled: { mapLoaded: 'complete', failed: 'patchy' },
  complete: { failed: 'patchy' }
}

const after = (event) => (stage) => NEXT_STAGE[stage]?.[event] ?? stage

/**
 * Keeps pins and dots on the map with poor signal. Mapbox draws nothing without its style, so a plain one takes
 * over. A label that waits for its glyphs holds back its whole source, so text shows only while everything loads.
 */
export function useBasemap(basemap) {
  const [stage, setStage] = useState('waiting')
  const [stagedBasemap, setStagedBasemap] = useState(basemap)

  if (basemap !== stagedBasemap) {
    setStagedBasemap(basemap)
    setStage('waiting')
  }

  useEffect(() => {
    if (stage !== 'waiting') return
    const timer = setTimeout(() => setStage(after('failed')), STYLE_PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [basemap, stage])

  const { url, ground } = BASEMAPS[basemap]
  return {
    showsText: stage === 'complete',
    styleProps: {
      ...(stage === 'plain' ? { styleJSON: plainStyle(ground) } : { styleURL: url }),
      onDidFinishLoadingStyle: () => setStage(after('styleLoaded')),
      onDidFinishLoadingMap: () => setStage(after('mapLoaded')),
      // iOS says that the map has loaded for its first style only.
      onMapIdle: () => setStage(after('mapLoaded')),
      onMapLoadingError: () => setStage(after('failed'))
    }
  }
}
