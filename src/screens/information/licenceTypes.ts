export interface Attribution {
  /** The packages or works that share `copyright`. */
  names: string[];
  copyright: string;
}

export interface LicenceGroup {
  /** An SPDX identifier, and a key of `LicenceCatalog.texts`. */
  licenceId: string;
  attributions: Attribution[];
}

/** The format of `licenceCatalog.json`, which `npm run generate:licences` writes. */
export interface LicenceCatalog {
  fonts: LicenceGroup[];
  icons: LicenceGroup[];
  libraries: LicenceGroup[];
  /** The terms of each licence, stored once however many packages use it. */
  texts: Record<string, string>;
}
