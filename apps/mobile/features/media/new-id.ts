import { getRandomBytes } from "expo-crypto";

/** A random UUID. `randomUUID` is missing from a page served without HTTPS, as on a home network. */
export function newId(): string {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, "0")).join("");
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");
}
