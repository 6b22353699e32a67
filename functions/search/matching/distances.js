import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export function calculateCentroid(vectors) {
  const centroid = new Float32Array(vectors[0].length);
  for (const vector of vectors) {
    for (let index = 0; index < centroid.length; index++) centroid[index] += vector[index] / vectors.length;
  }
  return centroid;
}

export function calculateSquaredDistance(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += (first[index] - second[index]) ** 2;
  return sum;
}

/**
 * Returns each query vector's squared Mahalanobis distance from the centroid of viewVectors, under the
 * covariance I + cov(viewVectors) / shrinkage. Directions in which the product's own views vary count less.
 * The Woodbury identity reduces the linear system to one equation per view.
 */
export function calculateMahalanobisDistances(queryVectors, viewVectors, shrinkage) {
  const centroid = calculateCentroid(viewVectors);
  const views = new Matrix(viewVectors).subRowVector(centroid);
  const offsets = new Matrix(queryVectors).subRowVector(centroid).transpose();
  const gram = views
    .transpose()
    .gram()
    .add(Matrix.eye(views.rows).mul(shrinkage * views.rows));
  const weights = new CholeskyDecomposition(gram).solve(views.mmul(offsets));
  const residuals = Matrix.sub(offsets, views.transpose().mmul(weights));
  return residuals.mul(offsets).sum('column');
}
