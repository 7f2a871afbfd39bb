import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'

import { files } from './files.js'

const mockDisk = new Map()
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => {
    const uri = parts.join('/')
    const content = mockDisk.get(uri)
    const write = (bytes) => mockDisk.set(uri, bytes)
    return { uri, size: content?.length, bytes: async () => content, create: jest.fn(), write }
  })
}))

const BYTES = Uint8Array.of(78, 97, 109, 101)

test('a picked file has its own name, and a size even when its provider gave none', async () => {
  const uri = 'file:///cache/DocumentPicker/1.csv'
  mockDisk.set(uri, BYTES)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'sites.csv', uri }] })

  const picked = await files.pick()
  expect(picked).toMatchObject({ name: 'sites.csv', size: 4 })
  expect(await picked.read()).toEqual(BYTES)
})

test('a cancelled pick is null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await files.pick()).toBeNull()
})

test('shares a file, even one named for a station with a slash in its name', async () => {
  await files.share({ name: 'News 4/7 sites.csv', mimeType: 'text/csv', bytes: BYTES })
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/News 4-7 sites.csv', { mimeType: 'text/csv' })
  expect(mockDisk.get(shareAsync.mock.lastCall[0])).toEqual(BYTES)
})
