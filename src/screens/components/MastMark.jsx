import { G, Path, Svg } from 'react-native-svg'

import { THEMES } from '../../styles/index.js'

const { accent, onHeader } = THEMES.light.colors

/** The app's icon without its ground, for use on the header's colour. */
export function MastMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="30 26 54 54" aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M41 45v14M34.5 77h13M51 45h4.5" stroke={onHeader} strokeWidth={3} />
        <Path d="M38.5 59h5v8h1.5v9h-8v-9h1.5zM51 34.5a10.54 10.54 0 0 0 0 21z" fill={onHeader} stroke={onHeader} />
        <Path
          d="M61.5 39a9 9 0 0 1 0 12M67.5 34.5a16.5 16.5 0 0 1 0 21M73.5 30a24 24 0 0 1 0 30"
          stroke={accent}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  )
}
