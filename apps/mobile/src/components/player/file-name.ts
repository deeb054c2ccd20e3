const MAX_NAME_CHARACTERS = 60;

/** A title as a name that every file system and receiving app takes, with the URL's extension. */
export function fileNameOf(title: string, url: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Showfinch'];
  const name = [...words.join(' ')].slice(0, MAX_NAME_CHARACTERS).join('').trim();
  const extension = /\.\w+(?=\?|$)/.exec(url)?.[0] ?? '';
  return name + extension;
}
