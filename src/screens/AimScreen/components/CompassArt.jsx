import { memo } from 'react'
import { Circle, Path, Svg, Text as SvgText } from 'react-native-svg'

import { useTheme } from '../../../styles/index.js'

const CANVAS = { width: '100%', height: '100%', viewBox: '-110 -110 220 220' }
const RADIUS = 98

function ticksEvery(stepDeg, length) {
  const pointAt = (degrees, radius) => {
    const radians = (degrees * Math.PI) / 180
    return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`
  }
  return Array.from(
    { length: 360 / stepDeg },
    (_, index) => `M${pointAt(index * stepDeg, RADIUS)}L${pointAt(index * stepDeg, RADIUS - length)}`
  ).join('')
}

const SMALL_TICKS = ticksEvery(5, 5)
const LARGE_TICKS = ticksEvery(30, 10)

export const Ring = memo(function Ring({ points }) {
  const { colors, fonts } = useTheme()
  return (
    <Svg {...CANVAS}>
      <Circle r={RADIUS} fill={colors.surfaceVariant} />
      <Path d={SMALL_TICKS} stroke={colors.outline} strokeWidth={0.8} />
      <Path d={LARGE_TICKS} stroke={colors.onSurfaceVariant} strokeWidth={2} />
      {[...points].map((letter, index) => (
        <SvgText
          key={letter}
          transform={`rotate(${index * 90})`}
          y={-72}
          textAnchor="middle"
          fontFamily={fonts.displaySmall.fontFamily}
          fontSize={16}
          fill={index === 0 ? colors.error : colors.onSurfaceVariant}
        >
          {letter}
        </SvgText>
      ))}
    </Svg>
  )
})

export const Arrow = memo(function Arrow({ color }) {
  return (
    <Svg {...CANVAS}>
      <Path d="M0 -64L36 50L0 30L-36 50Z" fill={color} stroke={color} strokeWidth={6} strokeLinejoin="round" />
    </Svg>
  )
})

/** Marks the way that the phone points. */
export const Lubber = memo(function Lubber({ color }) {
  return (
    <Svg {...CANVAS}>
      <Path d="M0 -94L9 -109H-9Z" fill={color} />
    </Svg>
  )
})
