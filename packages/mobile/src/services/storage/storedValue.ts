// Typed JSON values in AsyncStorage. A format change needs a migration.

import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  load: () => Promise<Value | null>;
  /** Saving null removes the value. */
  save: (value: Value | null) => Promise<void>;
}

/** Returns null for invalid JSON, so that a corrupt value cannot fail app start. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

export function createStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async load() {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : (parseJson(json) as Value);
    },
    save: value =>
      value === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}

function getAccountKeyPrefix(userId: string | null): string {
  return `account/${userId ?? 'signed-out'}/`;
}

/** Creates a value under the key prefix of `userId`. Sign-out removes it. */
export function createAccountValue<Value>(
  userId: string | null,
  key: string
): StoredValue<Value> {
  return createStoredValue(getAccountKeyPrefix(userId) + key);
}

async function listAccountKeys(
  userId: string,
  keyPrefix = ''
): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key =>
    key.startsWith(getAccountKeyPrefix(userId) + keyPrefix)
  );
}

export async function loadAccountValues<Value>(
  userId: string,
  keyPrefix: string
): Promise<(Value | null)[]> {
  const keys = await listAccountKeys(userId, keyPrefix);
  return Promise.all(keys.map(key => createStoredValue<Value>(key).load()));
}

/** The ids of the accounts that have stored values. */
export async function listAccountIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  const userIds = keys.flatMap(
    key => /^account\/([\da-f-]{36})\//.exec(key)?.[1] ?? []
  );
  return [...new Set(userIds)];
}

export async function clearAccountValues(userId: string): Promise<void> {
  await AsyncStorage.removeMany(await listAccountKeys(userId));
}
