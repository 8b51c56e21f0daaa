/** The `code` that Node and node-postgres give their errors, such as "ENOENT". */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error ? String(error.code) : undefined;
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.some(code => code === getErrorCode(error));
}
