// ISO 4217, as the server validates it. Hermes has no Intl.supportedValuesOf, and the digits
// that Intl reports follow CLDR, which differs from ISO 4217 for several currencies.
export const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD
  BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP
  ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS
  INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR
  LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
  NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY
  TTD TWD TZS UAH UGX USD UYU UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER
  ZAR ZMW ZWG
`
  .trim()
  .split(/\s+/);

const CODES_BY_DIGIT_COUNT = [
  [
    0,
    'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(
      ' ',
    ),
  ],
  [3, 'BHD IQD JOD KWD LYD OMR TND'.split(' ')],
  [4, 'CLF UYW'.split(' ')],
];
const DEFAULT_DIGIT_COUNT = 2;

/** Returns the number of fraction digits of `currency`: JPY 0, EUR 2, KWD 3. */
export function getCurrencyDigits(currency) {
  const entry = CODES_BY_DIGIT_COUNT.find(([, codes]) =>
    codes.includes(currency),
  );
  return entry ? entry[0] : DEFAULT_DIGIT_COUNT;
}
