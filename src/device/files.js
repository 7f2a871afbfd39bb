import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export const files = {
  async pick() {
    // Every type is offered: mail and drive apps label CSV and KML files too loosely to filter on.
    const { canceled, assets } = await getDocumentAsync()
    if (canceled) return null
    const [{ name, uri }] = assets
    const file = new File(uri)
    return { name, size: file.size, read: () => file.bytes() }
  },

  async share({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|%#]/g, '-'))
    file.create({ overwrite: true })
    file.write(bytes)
    await shareAsync(file.uri, { mimeType })
  },

  shareText: (message) => Share.share({ message })
}
