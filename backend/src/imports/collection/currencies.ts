import { isCurrency } from '@set-tracker/domain'

/** What each sign can stand for. */
const SIGNS = new Map(
  Object.entries({
    $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP'],
    '¥': ['JPY', 'CNY'],
    KR: ['DKK', 'NOK', 'SEK', 'ISK'],
    '€': ['EUR'],
    EURO: ['EUR'],
    EUROS: ['EUR'],
    '£': ['GBP'],
    '₩': ['KRW'],
    '₹': ['INR'],
    ZŁ: ['PLN'],
    KČ: ['CZK'],
    FT: ['HUF'],
    US$: ['USD'],
    C$: ['CAD'],
    CA$: ['CAD'],
    A$: ['AUD'],
    AU$: ['AUD'],
    NZ$: ['NZD'],
    S$: ['SGD'],
    HK$: ['HKD'],
    NT$: ['TWD'],
    MX$: ['MXN'],
    R$: ['BRL'],
    'CN¥': ['CNY'],
    'JP¥': ['JPY'],
  }),
)
/** Where nothing else tells, these signs mean the first of their currencies. */
const SIGNS_WITH_A_USUAL_MEANING = ['$', '¥']

// A sign with its country ("US $"), a code that ends a word ("PaidEUR"), or any other word.
const UNIT =
  /\b(?:US|CA|AU|NZ) \$|(?:\b[A-Z]{1,2})?[$€£¥₩₹]|(?<=\p{Ll})[A-Z]{3}\b|\p{L}+?(?=(?<=\p{Ll})[A-Z]{3}\b|\P{L}|$)/gu

function asUnit(word: string): string | null {
  const unit = word.replace(' ', '').toUpperCase()
  return SIGNS.has(unit) || isCurrency(unit) ? unit : null
}

/** The currency signs and codes in a cell or a column's name. */
export function unitsIn(text: string): string[] {
  return (text.match(UNIT) ?? []).flatMap((word) => asUnit(word) ?? [])
}

export function withoutCurrency(text: string): string {
  const rest = text.replace(UNIT, (word) => (asUnit(word) ? '' : word))
  return rest === text ? text : rest.replace(/\bin\b/i, '').replace(/^\.\s|\s\.$/, '')
}

/** The currency that fits every unit, `usual` for choice. Null where none does, or several. */
export function currencyOf(units: readonly string[], usual: string): string | null {
  const [first = [usual], ...others] = units.map((unit) => SIGNS.get(unit) ?? [unit])
  const fitting = first.filter((code) => others.every((codes) => codes.includes(code)))
  if (fitting.includes(usual)) return usual
  const isPlain =
    fitting.length === 1 || units.some((unit) => SIGNS_WITH_A_USUAL_MEANING.includes(unit))
  return (isPlain && fitting[0]) || null
}
