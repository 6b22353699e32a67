import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';
import { DESCRIPTOR_LENGTH } from '../descriptor/describeView.js';
import { encodeProjection, VECTOR_LENGTH } from './projection.js';
import { decodeFloatRows } from './serialisation.js';

const RIDGE = 0.1;
const MIN_VARIANCE = 1e-6;

/** Returns the mean descriptor and the covariances within products and between product means. */
export function calculateCovariances(productViews) {
  const dimensionCount = productViews[0][0].length;
  const within = Matrix.zeros(dimensionCount, dimensionCount);
  const productMeans = Matrix.zeros(productViews.length, dimensionCount);
  productViews.forEach((descriptors, productIndex) => {
    const views = new Matrix(descriptors);
    const productMean = views.mean('column');
    productMeans.setRow(productIndex, productMean);
    within.add(
      views
        .subRowVector(productMean)
        .gram()
        .div(views.rows * productViews.length),
    );
  });
  const mean = productMeans.mean('column');
  return { mean, within, between: productMeans.subRowVector(mean).gram().div(productViews.length) };
}

/** Returns the matrix that gives covariance, with each variance raised by the fraction ridge, unit variance. */
export function calculateWhitening(covariance, ridge) {
  const penalty = Matrix.diag(covariance.diag().map((variance) => ridge * variance + MIN_VARIANCE));
  return inverse(new CholeskyDecomposition(penalty.add(covariance)).lowerTriangularMatrix);
}

/** Returns, as rows, the axisCount eigenvectors of covariance with the largest eigenvalues. */
export function findPrincipalAxes(covariance, axisCount) {
  const { eigenvectorMatrix } = new EigenvalueDecomposition(covariance, { assumeSymmetric: true });
  return new Matrix(eigenvectorMatrix.transpose().to2DArray().reverse().slice(0, axisCount));
}

/** Fits linear discriminant analysis: the axes on which products differ and one product's views agree. */
export function fitProjection(descriptorsList) {
  if (descriptorsList.length === 0) throw new RangeError('descriptorsList must contain at least one product');
  const productViews = descriptorsList.map((descriptors) => decodeFloatRows(descriptors, DESCRIPTOR_LENGTH));
  const { mean, within, between } = calculateCovariances(productViews);
  const whitening = calculateWhitening(within, RIDGE);
  const whitenedBetween = whitening.mmul(between).mmul(whitening.transpose());
  const axes = findPrincipalAxes(whitenedBetween, VECTOR_LENGTH).mmul(whitening);
  return encodeProjection({ mean, axes: axes.to2DArray() });
}
