import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface LicensedWork {
  name: string;
  licenceId: string;
  copyright: string;
  /** `null` when the package ships no licence file. */
  terms: string | null;
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

const COPYRIGHT_LINE = /^\s*(?:Copyright\s+(?:\(c\)|©|\d{4})|Copyright [A-Z](?!older)).*$/gm;
const TERMS_START =
  /Permission is hereby granted|Permission to use|Redistribution and use|Apache License|SIL OPEN FONT LICENSE|Statement of Purpose/;
/** What follows is an appendix on how to apply the Apache licence. */
const TERMS_END = 'END OF TERMS AND CONDITIONS';

/** Joins the hard-wrapped lines of each paragraph, since a phone wraps them at another width. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^-{3,}\r?$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** `copyright` is empty when `licenceText` has no copyright line. */
export function parseLicenceText(licenceText: string): Pick<LicensedWork, 'copyright' | 'terms'> {
  const copyrightLines = (licenceText.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim());
  const startIndex = licenceText.search(TERMS_START);
  const [terms = ''] = licenceText.slice(startIndex).split(TERMS_END);
  return {
    copyright: [...new Set(copyrightLines)].join('\n'),
    terms: startIndex < 0 ? null : unwrapParagraphs(terms),
  };
}

function getAuthorName({ author, name }: PackageManifest): string {
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return authorName || `the authors of ${name}`;
}

/** Credits the manifest's author when the package has no copyright line. */
export function readPackageLicence(packageDirectory: string): LicensedWork {
  const readPackageFile = (name: string) => readFileSync(path.join(packageDirectory, name), 'utf8');
  const manifest = JSON.parse(readPackageFile('package.json')) as PackageManifest;
  if (!manifest.license) throw new Error(`${packageDirectory}/package.json has no "license"`);

  const fileName = readdirSync(packageDirectory).find((name) => /^licen[cs]e/i.test(name));
  const { copyright, terms } = parseLicenceText(fileName ? readPackageFile(fileName) : '');
  return {
    name: manifest.name,
    licenceId: manifest.license,
    copyright: copyright || `Copyright (c) ${getAuthorName(manifest)}`,
    terms,
  };
}
