import { createExpoSqlDriver } from "../../src/adapters/expoSqlDriver";
import type { SqlDriver } from "../../src/ports/SqlDriver";

const SIZE_SQL = "SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size";

/** The app's own driver on expo-sqlite's browser build, whose file is out of expo-file-system's reach. */
export function createBrowserSqlDriver(): SqlDriver {
  const driver = createExpoSqlDriver();
  return {
    ...driver,
    async getSizeBytes() {
      const [row] = await driver.getAll<{ sizeBytes: number }>(SIZE_SQL);
      return row?.sizeBytes ?? 0;
    },
  };
}
