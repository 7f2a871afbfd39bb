import { useSyncExternalStore } from 'react'

import { attempt, parseCoordinate } from '@mastline/core'

import { conditions } from './sharedConditions.js'

const LOCATION_STATES = {
  on: 'Working',
  searching: 'No fix yet',
  denied: 'Permission denied',
  approximate: 'Approximate only',
  off: 'Turned off'
}

export function ConditionsPanel() {
  const now = useSyncExternalStore(conditions.subscribe, conditions.get)

  function setCoordinate(axis, input) {
    const { value, error } = attempt(() => parseCoordinate(input.value, axis))
    input.setCustomValidity(error?.message ?? '')
    if (!error) conditions.set({ [axis]: value })
  }

  const coordinate = (label, axis) => (
    <label>
      {label} <input defaultValue={now[axis]} onChange={({ target }) => setCoordinate(axis, target)} />
    </label>
  )
  const slider = (label, name, max) => (
    <label>
      {label}{' '}
      <input
        type="range"
        max={max}
        value={now[name]}
        onChange={({ target }) => conditions.set({ [name]: target.valueAsNumber })}
      />
    </label>
  )
  const toggle = (label, name, whenTicked = true) => (
    <label>
      {label}{' '}
      <input
        type="checkbox"
        checked={now[name] === whenTicked}
        onChange={() => conditions.set({ [name]: !now[name] })}
      />
    </label>
  )
  const reading = (label, value) => (
    <label>
      {label} <output>{value ?? 'none'}</output>
    </label>
  )

  return (
    <>
      <section>
        <h2>Position</h2>
        {coordinate('Latitude', 'lat')}
        {coordinate('Longitude', 'lon')}
        {slider(`Accuracy ${now.accuracyM} m`, 'accuracyM', 300)}
        <label>
          Location
          <select value={now.location} onChange={({ target }) => conditions.set({ location: target.value })}>
            {Object.entries(LOCATION_STATES).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        {toggle('Freeze the fix', 'isFixFrozen')}
      </section>
      <section>
        <h2>Compass</h2>
        {slider(`Heading ${now.magneticHeadingDeg}° magnetic`, 'magneticHeadingDeg', 359)}
        {toggle('Disturbed by steel', 'isCompassPoor')}
        {toggle('No compass', 'hasCompass', false)}
      </section>
      <section>
        <h2>Phone</h2>
        {toggle('Airplane mode', 'isAirplaneMode')}
        {toggle('App in the background', 'isInFront', false)}
        {toggle('Built with no map token', 'hasMap', false)}
        {reading('Last number dialled', now.dialled)}
        {reading('Last text shared', now.sharedText)}
        {reading('Settings opened for', now.settingsOpenedFor)}
        {reading('Screen kept awake', now.isKeptAwake ? 'yes' : 'no')}
      </section>
    </>
  )
}
