import { isEmail, isHeight, isHeightUnit, isId, isPhone, isPosition, isWords, isYesOrNo } from './contents.js'

/**
 * A meaning that a header can have. `words` must match the whole header. With `holds`, most of the column's cells
 * must also pass that test. An `isUnsure` meaning is used, but the user is asked.
 */
const meaning = (field, words, details) => ({ field, pattern: new RegExp(`^(?:${words})$`), ...details })

const unsure = { isUnsure: true }

const NAME = 'names?|nom|nombre'
const SITE = '(?:(?:eng|microwave|rx|receiver?|tower) )*(?:site|tower|receiver|rx|sitio|standort)s?'
const UNIT = '(?:(?:eng|live|news) )?(?:unit|truck|van|vehicle)s?'
const NUMBER = 'id|no|nr|num|number|code'
const HEIGHT = '(?:height|hgt|ht|altura|hauteur|hohe)'
const ANTENNA = '(?:(?:rx|receiver?) )?(?:antenna|ant|dish|rx|receiver?)'
const PERSON = '(?:site |rx |receive )?(?:operator|op|contact|engineer)'
const EMAIL = '(?:.+ )?(?:e ?mails?|courriel|correo)(?: .+)?|mail'
const UNHEADED = ''

const SHARED = [
  meaning('id', 'mastline id'),
  meaning('id', '(?:\\w+ )?(?:id|uuid)', { holds: isId }),
  meaning('heightUnit', `(?:\\w+ )?${HEIGHT} (?:units?|uom)`),
  meaning('heightUnit', `units?|uom|${UNHEADED}`, { holds: isHeightUnit })
]

const NOTES = [
  meaning('notes', '(?:\\w+ )?(?:notes?|comments?|remarks?|notas)'),
  meaning('notes', '(?:\\w+ )?(?:description|desc|details|info)')
]

/** Each kind's meanings, the strongest first. Latitudes and longitudes have a module of their own. */
export const VOCABULARY = {
  sites: [
    ...SHARED,
    meaning('position', '(?:gps |site )?(?:co ?ordinates?|coords?)|gps'),
    meaning('position', '.*', { holds: isPosition, isCatchAll: true }),
    meaning('name', `(?:${SITE}|location|facility) name|name of ${SITE}`),
    meaning('name', SITE, { holds: isWords, tiesWithNext: true }),
    meaning('name', NAME),
    meaning('name', SITE),
    meaning('antennaHeight', `${ANTENNA} (?:${HEIGHT}|center ?line|agl)(?: agl)?|${HEIGHT} of ${ANTENNA}|rc ?agl`),
    meaning('antennaHeight', `${HEIGHT}(?: agl)?|agl(?: ${HEIGHT})?`),
    meaning('antennaHeight', `(?:tower|mast|structure|overall) ${HEIGHT}(?: agl)?`, unsure),
    meaning('antennaHeight', 'antenna|ant', { holds: isHeight, ...unsure }),
    meaning('recipientEmails', '(?:e ?mail )?recipients?(?: e ?mails?)?'),
    meaning('recipientEmails', EMAIL),
    meaning('recipientEmails', `notify|send to|${PERSON}|${UNHEADED}`, { holds: isEmail }),
    meaning('operatorPhone', `(?:${PERSON} |site )?(?:phone|telephone|telefono?|tel|ph)(?: (?:${NUMBER}))?`),
    meaning('operatorPhone', `(?:\\w+ )?(?:phone|mobile|cell)(?: (?:${NUMBER}|\\d))?|${PERSON} (?:no|number)`),
    meaning('operatorPhone', `${PERSON}|number|${UNHEADED}`, { holds: isPhone }),
    meaning('operatorName', '(?:site |rx |receive )?operator(?: name)?'),
    meaning('operatorName', `${PERSON}(?: name| person)?`),
    meaning('active', '(?:is )?(?:active|enabled|in service|in use)'),
    meaning('active', 'status', { holds: isYesOrNo }),
    meaning('datum', '(?:\\w+ )?datum|nad'),
    meaning('datum', UNHEADED, { holds: (text) => /^(?:nad|wgs)\W?\d+$/i.test(text) }),
    meaning('name', '(?:location|place|facility|label|title|waypoint|station)(?: name)?', { holds: isWords }),
    ...NOTES
  ],
  units: [
    ...SHARED,
    meaning('name', `${UNIT} name|${NAME}`),
    meaning('name', UNIT),
    meaning('name', `${UNIT} (?:${NUMBER})|call ?sign`),
    meaning('mastHeight', `(?:max )?mast(?: ${HEIGHT}| length)?(?: agl)?`),
    meaning('mastHeight', `(?:antenna )?${HEIGHT}(?: agl)?`),
    meaning('mastHeight', UNHEADED, { holds: (text) => isHeight(text) && /[a-z'’]/i.test(text) }),
    ...NOTES
  ],
  recipients: [
    ...SHARED.filter(({ field }) => field === 'id'),
    meaning('email', EMAIL, { holds: isEmail }),
    meaning('email', '.*', { holds: isEmail, isCatchAll: true }),
    meaning('email', EMAIL),
    meaning('label', `labels?|(?:full |display |contact |recipient )?(?:${NAME})`),
    meaning('label', 'recipients?|contact|person|who|role|desk|department|dept|title|position|description'),
    meaning('label', '(?:first|last|given|family) name|surname', unsure),
    meaning('label', UNHEADED, { holds: (text) => isWords(text) && !isYesOrNo(text) }),
    meaning('isDefault', '(?:is |by )?default(?: recipient)?')
  ]
}
