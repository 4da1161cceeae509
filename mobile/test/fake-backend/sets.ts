export function fakeQuote(condition, price, fields = {}) {
  return {
    setNumber: '10300-1',
    condition,
    price,
    partOutValue: null,
    currency: 'USD',
    fetchedAt: new Date().toISOString(),
    source: 'Test prices',
    ...fields,
  }
}

/** A whole set, which also serves wherever a summary is wanted. */
export function fakeSet(fields = {}) {
  return {
    setNumber: '10300-1',
    name: 'Back to the Future Time Machine',
    theme: 'Icons',
    year: 2022,
    pieces: 1872,
    minifigCount: 2,
    imageUrl: null,
    status: 'available',
    inStock: null,
    exitDate: null,
    barcodes: ['5702017153186'],
    retailPrice: 199.99,
    currency: 'USD',
    retailPrices: [{ price: 199.99, currency: 'USD' }],
    quotes: [fakeQuote('new', 200), fakeQuote('used', 125)],
    partOut: null,
    reviews: [],
    reviewsNextCursor: null,
    reviewAverage: null,
    reviewCount: 0,
    refreshPending: false,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  }
}
