import { readFileSync } from 'node:fs';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import { sqlJsNativeModule } from '../../../test/fakes/sql-js-native-module';
import { readBundledFoodTable } from './bundled-food-table';
import { openExpoSqlDriver } from './expo-sql-driver';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) =>
    name === 'ExpoSQLite'
      ? jest.requireActual('../../../test/fakes/sql-js-native-module').sqlJsNativeModule
      : jest.requireActual('expo').requireNativeModule(name),
}));
// Metro replaces an asset with its numeric id.
jest.mock('../../../assets/foods.db', () => 1);
// In development, expo-sqlite connects to Metro's inspector.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

const { NativeDatabase, NativeStatement } = sqlJsNativeModule;
const INSERT_SQL = 'INSERT INTO foods VALUES (?, ?)';

afterEach(() => jest.restoreAllMocks());

async function openTestDriver() {
  const driver = await openExpoSqlDriver(jest.fn());
  await driver.execute('CREATE TABLE foods (name TEXT PRIMARY KEY, kcal REAL)');
  return driver;
}

describe('openExpoSqlDriver', () => {
  it('returns rows as arrays, and prepares a repeated statement once', async () => {
    const driver = await openTestDriver();
    const prepareStatement = jest.spyOn(NativeDatabase.prototype, 'prepareAsync');
    expect(await driver.query(INSERT_SQL, ['rice', 130.5])).toEqual([]);
    await driver.query(INSERT_SQL, ['김치', null]);

    const selectFrom = (name) => driver.query('SELECT * FROM foods WHERE name >= ? ORDER BY name', [name]);
    expect(await selectFrom('a')).toEqual([
      ['rice', 130.5],
      ['김치', null],
    ]);
    expect(await selectFrom('s')).toEqual([['김치', null]]);
    expect(prepareStatement).toHaveBeenCalledTimes(2);
  });

  it('finalizes a statement that failed, and prepares it again', async () => {
    const driver = await openTestDriver();
    const finalizeStatement = jest.spyOn(NativeStatement.prototype, 'finalizeAsync');
    await driver.query(INSERT_SQL, ['rice', 130]);
    await expect(driver.query(INSERT_SQL, ['rice', 1])).rejects.toThrow('UNIQUE');
    expect(finalizeStatement).toHaveBeenCalledTimes(1);

    await driver.query(INSERT_SQL, ['egg', 70]);
    expect(await driver.query('SELECT sum(kcal) FROM foods', [])).toEqual([[200]]);
  });

  it('finalizes a batch at once', async () => {
    const driver = await openTestDriver();
    const finalizeStatement = jest.spyOn(NativeStatement.prototype, 'finalizeAsync');
    const values = Array.from({ length: 100 }, (_, index) => index);
    expect(await driver.query(`SELECT ${values.map(() => '?')}`, values)).toEqual([values]);
    expect(finalizeStatement).toHaveBeenCalledTimes(1);
  });
});

describe('readBundledFoodTable', () => {
  it("passes each row of the asset's local file once, in pages, and closes the database", async () => {
    const bytes = new Uint8Array(readFileSync(require.resolve('../../../assets/foods.db')));
    const localUri = 'file:///cache/foods.db';
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
    const fetchFile = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ arrayBuffer: async () => bytes.buffer });
    const closeDatabase = jest.spyOn(NativeDatabase.prototype, 'closeAsync');

    const pages = [];
    await readBundledFoodTable((rows) => pages.push(rows));

    const [{ values }] = new (await initSqlJs()).Database(bytes).exec(
      'SELECT food_name FROM foods ORDER BY rowid',
    );
    expect(fetchFile).toHaveBeenCalledWith(localUri);
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flat().map((row) => row.food_name)).toEqual(values.flat());
    expect(pages[0][0]).toMatchObject({
      source: 'catalog',
      aliases: expect.any(Array),
      units: expect.any(Array),
    });
    expect(closeDatabase).toHaveBeenCalledTimes(1);
  });
});
