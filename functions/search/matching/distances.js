import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { calculateDotProduct } from '../descriptor/statistics.js';

export function calculateCentroid(vectors) {
  const centroid = new Float32Array(vectors[0].length);
  for (const vector of vectors) {
    for (let index = 0; index < centroid.length; index += 1) {
      centroid[index] += vector[index] / vectors.length;
    }
  }
  return centroid;
}

export function calculateSquaredDistance(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += (first[index] - second[index]) ** 2;
  return sum;
}

/** Returns the mean squared distance of vectors from their centroid. */
export function calculateTotalVariance(vectors) {
  const centroid = calculateCentroid(vectors);
  return (
    vectors.reduce((sum, vector) => sum + calculateSquaredDistance(vector, centroid), 0) / vectors.length
  );
}

function subtractVectors(minuend, subtrahend) {
  const difference = new Float64Array(minuend.length);
  for (let index = 0; index < minuend.length; index += 1) {
    difference[index] = minuend[index] - subtrahend[index];
  }
  return difference;
}

/** Faster than Matrix.gram here, which needs vectors copied into a matrix and transposed. */
function calculateGramMatrix(vectors) {
  const gram = new Matrix(vectors.length, vectors.length);
  for (let row = 0; row < vectors.length; row += 1) {
    for (let column = 0; column <= row; column += 1) {
      const dotProduct = calculateDotProduct(vectors[row], vectors[column]);
      gram.set(row, column, dotProduct).set(column, row, dotProduct);
    }
  }
  return gram;
}

/**
 * Returns each query vector's squared Mahalanobis distance from the centroid of viewVectors, under the
 * covariance I + cov(viewVectors) / shrinkage. Directions in which the product's own views vary count less.
 * The Woodbury identity reduces the linear system to one equation per view.
 */
export function calculateMahalanobisDistances(queryVectors, viewVectors, shrinkage) {
  const centroid = calculateCentroid(viewVectors);
  const views = viewVectors.map((vector) => subtractVectors(vector, centroid));
  const offsets = queryVectors.map((vector) => subtractVectors(vector, centroid));
  const gram = calculateGramMatrix(views).add(
    Matrix.eye(views.length, views.length, shrinkage * views.length),
  );
  const projections = new Matrix(
    views.map((view) => offsets.map((offset) => calculateDotProduct(view, offset))),
  );
  const reductions = new CholeskyDecomposition(gram).solve(projections).mul(projections).sum('column');
  return offsets.map((offset, index) => calculateDotProduct(offset, offset) - reductions[index]);
}
