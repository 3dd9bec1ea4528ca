// The kit's index names every part, so importing it would put them all in the website's first
// file. On the web Babel asks for each part by name, and Metro looks up the file that holds it.
const { readFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

const KIT = "@car-auction/ui";
const PART_PREFIX = `${KIT}/part/`;
const INDEX = require.resolve("../src/index.ts");

function importPartsByName({ types }) {
  return {
    visitor: {
      ImportDeclaration(path, { file }) {
        const { source, specifiers, importKind } = path.node;
        if (file.opts.caller?.platform !== "web" || source.value !== KIT) return;
        if (importKind === "type" || !specifiers.every(({ imported }) => imported)) return;
        path.replaceWithMultiple(
          specifiers.map((part) =>
            types.importDeclaration([part], types.stringLiteral(PART_PREFIX + part.imported.name)),
          ),
        );
      },
    },
  };
}

/** Gives the kit's file for a part's name, and any other module name as it is. */
function locatePart(moduleName) {
  if (!moduleName.startsWith(PART_PREFIX)) return moduleName;
  const name = moduleName.slice(PART_PREFIX.length);
  const line = new RegExp(`export \\{[^}]*\\b${name}\\b[^}]*\\} from "(.+)"`);
  const file = line.exec(readFileSync(INDEX, "utf8"))?.[1];
  return file ? join(dirname(INDEX), file) : INDEX;
}

module.exports = { importPartsByName, locatePart };
