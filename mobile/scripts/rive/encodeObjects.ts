import {
  FIELD_TYPES,
  type FieldType,
  PROPERTIES,
  type PropertyName,
  type RiveObject,
  TYPE_KEYS,
} from "./format";

const MAJOR_VERSION = 7;
const MINOR_VERSION = 0;
const FILE_ID = 0;
const LIST_TERMINATOR = 0;
const FIELD_TYPES_PER_WORD = 4;

const PROPERTY_NAMES = Object.keys(PROPERTIES) as PropertyName[];

/** Serializes `objects`, in order, as a .riv file. */
export function encodeObjects(objects: RiveObject[]): Buffer {
  return Buffer.concat([
    Buffer.from("RIVE"),
    ...[MAJOR_VERSION, MINOR_VERSION, FILE_ID].map(encodeUint),
    encodeTableOfContents(),
    ...objects.map(encodeObject),
  ]);
}

/** Lists each property's key and field type, so that a runtime can skip one that it doesn't know. */
function encodeTableOfContents(): Buffer {
  const properties = Object.values(PROPERTIES);
  // Each 32-bit word holds four 2-bit field types, in its low byte.
  const words = Buffer.alloc(Math.ceil(properties.length / FIELD_TYPES_PER_WORD) * 4);
  properties.forEach(({ type }, index) => {
    const byteOffset = Math.floor(index / FIELD_TYPES_PER_WORD) * 4;
    const bitOffset = (index % FIELD_TYPES_PER_WORD) * 2;
    words.writeUInt8(words.readUInt8(byteOffset) | (FIELD_TYPES[type] << bitOffset), byteOffset);
  });
  const keys = properties.map(({ key }) => encodeUint(key));
  return Buffer.concat([...keys, encodeUint(LIST_TERMINATOR), words]);
}

function encodeObject(object: RiveObject): Buffer {
  const fields = PROPERTY_NAMES.flatMap(name => {
    const value = object[name];
    if (value === undefined) return [];
    const { key, type } = PROPERTIES[name];
    return [encodeUint(key), encodeField(type, value)];
  });
  return Buffer.concat([
    encodeUint(TYPE_KEYS[object.type]),
    ...fields,
    encodeUint(LIST_TERMINATOR),
  ]);
}

function encodeField(type: FieldType, value: string | number): Buffer {
  if (typeof value === "string") return type === "color" ? encodeColor(value) : encodeString(value);
  return type === "float" ? encodeFloat(value) : encodeUint(value);
}

/** Unsigned LEB128. */
export function encodeUint(value: number): Buffer {
  if (!Number.isInteger(value) || value < 0) {
    throw new RangeError(`value must be a non-negative integer, received ${value}`);
  }
  if (value < 0x80) return Buffer.of(value);
  return Buffer.concat([Buffer.of((value & 0x7f) | 0x80), encodeUint(value >>> 7)]);
}

function encodeFloat(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeFloatLE(value);
  return bytes;
}

function encodeString(text: string): Buffer {
  const bytes = Buffer.from(text);
  return Buffer.concat([encodeUint(bytes.length), bytes]);
}

/** Little-endian ARGB. */
export function encodeColor(color: string): Buffer {
  if (!/^#[0-9A-F]{6}$/i.test(color)) {
    throw new RangeError(`color must have the form #RRGGBB, received "${color}"`);
  }
  return Buffer.from(`FF${color.slice(1)}`, "hex").reverse();
}
