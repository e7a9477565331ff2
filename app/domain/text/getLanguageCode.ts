/** Returns the lower-case language subtag of `locale`: `pt` for `pt-BR` or `pt_BR`. */
export function getLanguageCode(locale: string): string {
  const separatorIndex = locale.search(/[-_]/);
  return (separatorIndex === -1 ? locale : locale.slice(0, separatorIndex)).toLowerCase();
}
