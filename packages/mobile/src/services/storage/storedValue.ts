// JSON values that survive a restart. A changed format needs a migration from
// the old one.

import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  load: () => Promise<Value | null>;
  /** Saving null removes the value. */
  save: (value: Value | null) => Promise<void>;
}

/** A corrupt value counts as missing, so that it cannot keep the app from starting. */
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

/** A value that only one account sees, and that signing out removes. */
export function createAccountValue<Value>(
  userId: string | null,
  key: string
): StoredValue<Value> {
  return createStoredValue(getAccountKeyPrefix(userId) + key);
}

export async function clearAccountValues(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(
    keys.filter(key => key.startsWith(getAccountKeyPrefix(userId)))
  );
}
