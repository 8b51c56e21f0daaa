import { DOMParser } from "@xmldom/xmldom";

/** Throws on malformed XML, which xmldom by default only logs. */
export function parseXml(source: string): Document {
  const errorHandler = (level: string, message: string): never => {
    throw new Error(`XML ${level}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(source, "text/xml");
}
