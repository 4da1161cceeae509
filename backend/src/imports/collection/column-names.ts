import { IMPORT_FIELDS, type ImportField } from '@set-tracker/domain'
import { withoutCurrency } from './currencies'
import { plainWords } from './plain-words'

interface Names {
  /** Best first. A column with such a name is the field, whatever it holds. */
  sure: readonly RegExp[]
  /** Names that people give to other things too, so the column's cells have to fit. */
  vague?: readonly RegExp[]
  never?: RegExp
}

const NUMBER = '(number|numbers|num|no|nr|nummer|numero|id|code|ref|reference)'
const COUNT = '(qty|quantity|count|copies|number)'
const PAID = '(paid|cost|spent|spend|invested|investment|bezahlt|paye|betaald|pagado|pagato)'
const BOUGHT = '(purchased?|bought|buy|buying|acquired|acquisition|ordered|order)'
const NOT_PAID =
  /retail|rrp|msrp|uvp|value|worth|market|current|today|sold|sale|sell|profit|gain|saving|saved|discount|percent|piece|part|brick|fig|date|year|currency|paidby|paidwith|paidon|replace|(?<!incl|inc|including|with|plus)(shipping|postage|tax|fee)/

/** The whole name, as lower-case letters and digits. */
const exactly = (pattern: string): RegExp => new RegExp(`^(${pattern})$`)

const NAMES: Record<ImportField, Names> = {
  setNumber: {
    sure: [
      exactly(`(lego)?set${NUMBER}(?<!id)|(numero|ref)(du|de|del)?set`),
      exactly(`number|(lego|item|product|model|article|artikel|kit|catalog|catalogue)${NUMBER}`),
    ],
    vague: [exactly(`(lego)?set(s|id)?|lego|item|model|sku|${NUMBER}`)],
  },
  variant: { sure: [], vague: [exactly('(number)?variant')] },
  name: {
    sure: [exactly('(lego)?(set|item|product)?(name|title)|nom|naam|nombre|nome|bezeichnung')],
    vague: [exactly('(set|item)?description|set|item|model')],
  },
  year: { sure: [], vague: [exactly('year(from|released|ofrelease)?|release(d|year)|jahr|annee')] },
  quantity: {
    sure: [
      exactly(`${COUNT}(of(sets|copies))?owned|owned${COUNT}`),
      exactly('(set|total)?(qty|quantity)|qnty|quant|copies|anzahl|menge|aantal|quantite|qte'),
      exactly('cantidad|quantita|antal|howmany|(number|no)of(sets|copies|boxes)'),
    ],
    vague: [/qty|quantity/, exactly('count|amount|units|boxes|own(ed)?|have|stock|instock|onhand')],
    never: /sold|sale|want|wish|need|missing|piece|part|fig|new|used|sealed|open|built/,
  },
  quantityNew: {
    sure: [exactly(`${COUNT}(owned)?(new|sealed)|(new|sealed)${COUNT}`)],
  },
  quantityUsed: { sure: [exactly(`${COUNT}(owned)?used|used${COUNT}`)] },
  owned: { sure: [], vague: [exactly('i?own(ed|it)?|have|incollection|status|ownership')] },
  sold: { sure: [exactly('sold|datesold|sold(date|on|for)|saledate')] },
  condition: {
    sure: [exactly('(set|item)?(condition|cond)|zustand|etat|staat|conditie|estado|condizione')],
    vague: [
      exactly('(set|build|box)?(state|status)|newor(used|opened?)|newused|sealed(or)?open(ed)?'),
      exactly('(is)?(sealed|new|misb|nisb|nib|unopened|opened|open)'),
      exactly('(is)?(built|assembled|used)'),
    ],
  },
  totalPrice: {
    sure: [new RegExp(`(total|sum).*(${PAID}|${BOUGHT})|(${PAID}|${BOUGHT}price).*total`)],
    vague: [exactly('totalprice|pricetotal|costbasis|gesamtpreis|prixtotal')],
    never: NOT_PAID,
  },
  price: {
    sure: [
      exactly(`(unit)?(price|${PAID})+(each|ea|per(set|unit|box|item|copy))|unit(price|cost)`),
      exactly(`(my|our|i|amount|actual|price|${BOUGHT})*${PAID}(price|amount)?|(my|our)price`),
      exactly(`${BOUGHT}(price|for|amount)|price${BOUGHT}|(ein)?kaufpreis|prixdachat|aankoopprijs`),
    ],
    vague: [
      new RegExp(`${PAID}|${BOUGHT}(price|at)|precio(de)?compra`),
      exactly('price|preis|prix|prijs|precio|prezzo|pris|amount'),
    ],
    never: new RegExp(`total|${NOT_PAID.source}`),
  },
  currency: {
    sure: [exactly(`(${PAID}|${BOUGHT}|price)?currency(code|paid)?|ccy|wahrung|devise`)],
  },
  date: {
    sure: [
      exactly(`${BOUGHT}date|date(of)?${BOUGHT}|kaufdatum|datedachat|aankoopdatum|fechadecompra`),
      exactly('date|datum|fecha'),
    ],
    vague: [
      exactly(`(when)?(${BOUGHT}|added|received|paid)(on|at|date)?|date(added|received)|when`),
    ],
  },
  notes: {
    sure: [
      exactly('(user|my|personal)notes?'),
      exactly('notes?|comments?|remarks?|memo|notiz(en)?|bemerkung(en)?|opmerkingen|notas'),
    ],
  },
}

const DATE_PATTERN = /\b(dd?\W?mm?\W?y{2,4}|mm?\W?dd?\W?y{2,4}|y{4}\W?mm\W?dd)\b/i

/** "Paid (€)", "Set #" and "Date (dd/mm/yyyy)" become "paid", "setnumber" and "date". */
export function columnKey(name: string): string {
  const spelled = name.replace(/#|№|n°/gi, ' number ').replace('%', ' percent ')
  return plainWords(withoutCurrency(spelled.replace(DATE_PATTERN, ''))).join('')
}

export interface NameMatch {
  /** Lower is better. */
  rank: number
  isSure: boolean
}

export function matchName(field: ImportField, key: string): NameMatch | null {
  const { sure, vague = [], never } = NAMES[field]
  const rank = never?.test(key) ? -1 : [...sure, ...vague].findIndex((name) => name.test(key))
  return rank < 0 ? null : { rank, isSure: rank < sure.length }
}

export const LONGEST_COLUMN_NAME = 60

/** The fields that these cells would name, if they were a header. */
export function fieldsNamedBy(cells: readonly string[]): ImportField[][] {
  return cells
    .filter((cell) => cell !== '' && cell.length <= LONGEST_COLUMN_NAME)
    .map(columnKey)
    .map((key) => IMPORT_FIELDS.filter((field) => matchName(field, key)))
    .filter((fields) => fields.length > 0)
}
