import { type ComponentType, createElement } from "react";
import * as parts from "./later-parts";

export type LaterParts = typeof parts;

export interface LaterOptions {
  /** Shows nothing until the part has come, and does not ask for it. */
  quiet?: boolean;
}

/** One of `later-parts`. A phone has them all from the start; the website fetches them. */
export function later<Name extends keyof LaterParts>(
  name: Name,
  _options?: LaterOptions,
): LaterParts[Name] {
  // biome-ignore lint/performance/noDynamicNamespaceImportAccess: a phone needs every part
  const Part = (props: object) => createElement(parts[name] as ComponentType, props);
  return Part as LaterParts[Name];
}

/** Fetches the later parts once `wanted`, so that they are there if the connection goes. */
export function useLaterParts(_wanted: boolean): void {}
