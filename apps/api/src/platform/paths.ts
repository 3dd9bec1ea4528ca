import { fileURLToPath } from "node:url";

export const runsFromSource = import.meta.url.endsWith(".ts");

const root = new URL(runsFromSource ? "../../../../" : "../../../", import.meta.url);
const fromRoot = (path: string): string => fileURLToPath(new URL(path, root));

/** Files that ship beside the server. The package keeps the workspace's layout. */
export const paths = {
  migrations: fromRoot("apps/api/migrations"),
  data: fromRoot("apps/api/data"),
  fonts: fromRoot("packages/ui/fonts"),
  website: fromRoot("apps/mobile/dist"),
  backOffice: fromRoot("apps/backoffice/dist"),
};
