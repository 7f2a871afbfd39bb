import { PointAnnotation } from '@rnmapbox/maps'
import { useRef, useState } from 'react'
import { Image } from 'react-native'

import { toCoordinates, toPosition } from './geometry.js'
import pinImage from '../../../assets/map/pin.png'

const AT_ITS_TIP = { x: 0.5, y: 1 }

export function MapboxPin({ position, onMove }) {
  const annotation = useRef(null)
  // Positions echoed back during a drag arrive late, and would pull the pin from under the finger.
  const [dragOrigin, setDragOrigin] = useState(null)

  const reportMove = ({ geometry }) => onMove(toPosition(geometry.coordinates))

  function drop(point) {
    reportMove(point)
    setDragOrigin(null)
  }

  return (
    <PointAnnotation
      ref={annotation}
      id="pin"
      coordinate={toCoordinates(dragOrigin ?? position)}
      anchor={AT_ITS_TIP}
      draggable
      onDragStart={() => setDragOrigin(position)}
      onDrag={reportMove}
      onDragEnd={drop}
    >
      {/* The pin is a bitmap of this child, which is first taken before the image has loaded. */}
      <Image source={pinImage} fadeDuration={0} onLoad={() => annotation.current?.refresh()} />
    </PointAnnotation>
  )
}
