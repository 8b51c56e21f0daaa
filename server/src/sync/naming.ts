export function toSnakeCase(camelCaseName: string): string {
  return camelCaseName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

export function toKebabCase(camelCaseName: string): string {
  return toSnakeCase(camelCaseName).replaceAll("_", "-");
}

export function toPascalCase(camelCaseName: string): string {
  return camelCaseName.charAt(0).toUpperCase() + camelCaseName.slice(1);
}
