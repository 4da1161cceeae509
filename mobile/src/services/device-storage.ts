import AsyncStorage from '@react-native-async-storage/async-storage'
import { CACHE_KEY_PREFIX, COLLECTION_CACHE_KEY } from './storage-keys'

/** At three bytes a character this stays under 1 MB. Android cannot read a value of about 2 MB. */
const CHUNK_LENGTH = 300_000
const CHUNK_LIST_PREFIX = 'chunks:'

let lastTask: Promise<unknown> = Promise.resolve()

/** A chunked value takes several calls, which must not interleave with another task's. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task)
  lastTask = result.catch(() => undefined)
  return result
}

function chunkKeysIn(stored: string | null): string[] {
  if (!stored?.startsWith(CHUNK_LIST_PREFIX)) return []
  return JSON.parse(stored.slice(CHUNK_LIST_PREFIX.length)) as string[]
}

function split(value: string): string[] {
  const chunks: string[] = []
  for (let start = 0, end; start < value.length; start = end) {
    end = start + CHUNK_LENGTH
    const wouldHalveCharacter = (value.codePointAt(end - 1) ?? 0) > 0xffff
    if (wouldHalveCharacter) end -= 1
    chunks.push(value.slice(start, end))
  }
  return chunks
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}

async function read(key: string): Promise<string | null> {
  const stored = await AsyncStorage.getItem(key)
  const chunkKeys = chunkKeysIn(stored)
  if (chunkKeys.length === 0) return stored
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)))
  return chunks.includes(null) ? null : chunks.join('')
}

/** New chunks go beside the old ones and the list switches last, so a crash leaves a whole value. */
async function write(key: string, value: string): Promise<void> {
  const oldKeys = chunkKeysIn(await AsyncStorage.getItem(key))
  if (value.length <= CHUNK_LENGTH) {
    await AsyncStorage.setItem(key, value)
  } else {
    const side = oldKeys[0] === `${key}#a0` ? 'b' : 'a'
    const chunks = split(value).map((chunk, index) => [`${key}#${side}${index}`, chunk] as const)
    const newKeys = chunks.map(([chunkKey]) => chunkKey)
    try {
      for (const [chunkKey, chunk] of chunks) await AsyncStorage.setItem(chunkKey, chunk)
      await AsyncStorage.setItem(key, CHUNK_LIST_PREFIX + JSON.stringify(newKeys))
    } catch (error) {
      await removeKeys(newKeys)
      throw error
    }
  }
  await removeKeys(oldKeys)
}

async function removeMatching(isUnwanted: (key: string) => boolean): Promise<void> {
  await removeKeys((await AsyncStorage.getAllKeys()).filter(isUnwanted))
}

/** By its prefix, so that chunks left by a crash go too. */
function remove(key: string): Promise<void> {
  return removeMatching((each) => each === key || each.startsWith(`${key}#`))
}

const isCache = (key: string): boolean => key.startsWith(CACHE_KEY_PREFIX)
const isCatalogue = (key: string): boolean => isCache(key) && !key.startsWith(COLLECTION_CACHE_KEY)

/**
 * On a full device the catalogue gives way, and then the cached collection does, since both can be
 * fetched again. Catalogue data pushes out only its own older copy.
 */
function writeMakingRoom(key: string, value: string): Promise<void> {
  const again = (): Promise<void> => write(key, value)
  if (isCatalogue(key)) return again().catch(() => remove(key).then(again))
  return again()
    .catch(() => removeMatching(isCatalogue).then(again))
    .catch(() => removeMatching(isCache).then(again))
}

/** The device's store, for JSON text of any size. */
export const deviceStorage = {
  getItem: (key: string): Promise<string | null> => inTurn(() => read(key)),
  setItem: (key: string, value: string): Promise<void> => inTurn(() => writeMakingRoom(key, value)),
  removeItem: (key: string): Promise<void> => inTurn(() => remove(key)),
}

/** Removes every value but those whose keys start with one of `keptPrefixes`. */
export function removeAllExcept(keptPrefixes: readonly string[]): Promise<void> {
  const isKept = (key: string): boolean => keptPrefixes.some((prefix) => key.startsWith(prefix))
  return inTurn(() => removeMatching((key) => !isKept(key)))
}

export async function keysStartingWith(prefix: string): Promise<string[]> {
  const keys = await inTurn(() => AsyncStorage.getAllKeys())
  return keys.filter((key) => key.startsWith(prefix) && !/#[ab]\d+$/.test(key))
}
