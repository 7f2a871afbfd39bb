import { CreateStationScreen } from '../screens/CreateStationScreen/CreateStationScreen.jsx'
import { ImportScreen } from '../screens/ImportScreen/ImportScreen.jsx'
import { JoinStationScreen } from '../screens/JoinStationScreen/JoinStationScreen.jsx'
import { LicencesScreen } from '../screens/LicencesScreen/LicencesScreen.jsx'
import { LogShotScreen } from '../screens/LogShotScreen/LogShotScreen.jsx'
import { MembersScreen } from '../screens/MembersScreen/MembersScreen.jsx'
import { NotifyScreen } from '../screens/NotifyScreen/NotifyScreen.jsx'
import { OutboxScreen } from '../screens/OutboxScreen/OutboxScreen.jsx'
import { PasskeysScreen } from '../screens/PasskeysScreen/PasskeysScreen.jsx'
import { PasteListScreen } from '../screens/PasteListScreen/PasteListScreen.jsx'
import { RecipientFormScreen } from '../screens/RecipientFormScreen/RecipientFormScreen.jsx'
import { RecipientsScreen } from '../screens/RecipientsScreen/RecipientsScreen.jsx'
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen.jsx'
import { ShotScreen } from '../screens/ShotScreen/ShotScreen.jsx'
import { SiteEditorMapScreen } from '../screens/SiteEditorMapScreen/SiteEditorMapScreen.jsx'
import { SiteFormScreen } from '../screens/SiteFormScreen/SiteFormScreen.jsx'
import { SitePickerScreen } from '../screens/SitePickerScreen/SitePickerScreen.jsx'
import { SitesScreen } from '../screens/SitesScreen/SitesScreen.jsx'
import { StationPickerScreen } from '../screens/StationPickerScreen/StationPickerScreen.jsx'
import { UnitFormScreen } from '../screens/UnitFormScreen/UnitFormScreen.jsx'
import { UnitsScreen } from '../screens/UnitsScreen/UnitsScreen.jsx'

// Behind functions, since Metro loads a module only when its export is first used.

/** For anyone signed in. */
export const ACCOUNT_SCREENS = {
  CreateStation: () => CreateStationScreen,
  JoinStation: () => JoinStationScreen,
  Licences: () => LicencesScreen,
  Outbox: () => OutboxScreen,
  Passkeys: () => PasskeysScreen,
  Settings: () => SettingsScreen
}

/** For as long as a station is open. */
export const STATION_SCREENS = {
  Import: () => ImportScreen,
  LogShot: () => LogShotScreen,
  Members: () => MembersScreen,
  Notify: () => NotifyScreen,
  PasteList: () => PasteListScreen,
  RecipientForm: () => RecipientFormScreen,
  Recipients: () => RecipientsScreen,
  Shot: () => ShotScreen,
  SiteEditorMap: () => SiteEditorMapScreen,
  SiteForm: () => SiteFormScreen,
  SitePicker: () => SitePickerScreen,
  Sites: () => SitesScreen,
  UnitForm: () => UnitFormScreen,
  Units: () => UnitsScreen,
  SwitchStation: () => StationPickerScreen
}
