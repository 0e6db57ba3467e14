import type * as Phone from './share';

function download(href: string, name: string) {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const shareFile: typeof Phone.shareFile = async (temporaryUri, name) => download(temporaryUri, name);

export const shareText: typeof Phone.shareText = async (text, name) =>
  download(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, name);
