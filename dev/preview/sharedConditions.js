import { createConditions } from '../standIns/conditions.js'

const KEY = 'conditions'

/** The panel and the phone's frame share these through localStorage, which also carries them over a relaunch. */
export const conditions = createConditions(JSON.parse(localStorage.getItem(KEY)))

conditions.subscribe(() => localStorage.setItem(KEY, JSON.stringify(conditions.get())))
window.addEventListener('storage', ({ key }) => key === KEY && conditions.set(JSON.parse(localStorage.getItem(KEY))))
