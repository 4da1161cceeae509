import { zeros } from './zeros'

/** Keeps the system solvable when a column is empty or repeats another. */
const DAMPING = 1e-6

export function dot(left: Float64Array, right: Float64Array): number {
  // Four products at a time, since one running sum makes each addition wait for the last.
  let sum = 0
  let index = 0
  for (; index + 4 <= left.length; index += 4) {
    sum +=
      left[index]! * right[index]! +
      left[index + 1]! * right[index + 1]! +
      (left[index + 2]! * right[index + 2]! + left[index + 3]! * right[index + 3]!)
  }
  for (; index < left.length; index++) sum += left[index]! * right[index]!
  return sum
}

/** The weights with which the columns add up closest to the target. */
export function solveLeastSquares(columns: Float64Array[], target: Float64Array): number[] {
  const size = columns.length
  const rows = columns.map((column, row) => {
    const equation = zeros(size + 1)
    for (let other = row; other < size; other++) equation[other] = dot(column, columns[other]!)
    equation[row] = equation[row]! * (1 + DAMPING) + DAMPING
    equation[size] = dot(column, target)
    return equation
  })
  // The normal equations are symmetric, so elimination needs only their upper triangle.
  rows.forEach((pivot, index) => {
    for (let row = index + 1; row < size; row++) {
      const factor = pivot[row]! / pivot[index]!
      for (let column = row; column <= size; column++)
        rows[row]![column]! -= factor * pivot[column]!
    }
  })
  const weights = new Array<number>(size).fill(0)
  for (let row = size - 1; row >= 0; row--) {
    let rest = rows[row]![size]!
    for (let column = row + 1; column < size; column++)
      rest -= rows[row]![column]! * weights[column]!
    weights[row] = rest / rows[row]![row]!
  }
  return weights
}

/** The weighted sum of the columns. */
export function combine(columns: Float64Array[], weights: number[]): Float64Array {
  const sum = zeros(columns[0]!.length)
  columns.forEach((column, which) => {
    const weight = weights[which]!
    for (let index = 0; index < sum.length; index++) sum[index]! += weight * column[index]!
  })
  return sum
}

export function multiply(left: Float64Array, right: Float64Array): Float64Array {
  const product = zeros(left.length)
  for (let index = 0; index < left.length; index++) product[index] = left[index]! * right[index]!
  return product
}

/** The first Chebyshev polynomials, at points from -1 to 1. */
export function polynomials(points: Float64Array, count: number): Float64Array[] {
  return Array.from({ length: count }, (_, degree) =>
    points.map((point) => Math.cos(degree * Math.acos(point))),
  )
}
