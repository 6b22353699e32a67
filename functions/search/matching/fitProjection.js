import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';
import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { DESCRIPTOR_LENGTH } from '../descriptor/viewDescriptor.js';
import { encodeProjection, VECTOR_LENGTH } from './projection.js';
import { decodeFloatRows } from './serialization.js';

const RIDGE = 0.1;
const MIN_VARIANCE = 1e-6;
// On a whitened axis, where one product's views have a variance of about 1.
const PHOTO_NOISE_VARIANCE = 0.5;
// Divided by the product count. Axes that a small catalogue does not span still reveal an unknown surface.
const PRIOR_BETWEEN_VARIANCE = 3;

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

/**
 * Returns, as rows, the axisCount eigenvectors of covariance with the largest eigenvalues. A Wiener weight
 * shortens the axes on which products barely differ, since those add mostly noise to a distance.
 */
export function calculateWeightedAxes(covariance, axisCount, minVariance) {
  const { eigenvectorMatrix, realEigenvalues } = new EigenvalueDecomposition(covariance, {
    assumeSymmetric: true,
  });
  const weights = realEigenvalues
    .map((variance) => Math.max(variance, minVariance))
    .map((variance) => Math.sqrt(variance / (variance + PHOTO_NOISE_VARIANCE)));
  const axes = eigenvectorMatrix.mulRowVector(weights).transpose().to2DArray();
  return new Matrix(axes.reverse().slice(0, axisCount));
}

/** Fits linear discriminant analysis: the axes on which products differ and one product's views agree. */
function fitDiscriminantAxes(productViews, axisCount) {
  const { mean, within, between } = calculateCovariances(productViews);
  const whitening = calculateWhitening(within, RIDGE);
  const whitenedBetween = whitening.mmul(between).mmul(whitening.transpose());
  const minVariance = PRIOR_BETWEEN_VARIANCE / productViews.length;
  return { mean, axes: calculateWeightedAxes(whitenedBetween, axisCount, minVariance).mmul(whitening) };
}

/** Returns a projection that copies a descriptor's colour values and reduces its texture values. */
export function fitProjection(descriptorsList) {
  if (descriptorsList.length === 0) throw new RangeError('descriptorsList must contain at least one product');
  const productTextures = descriptorsList.map((descriptors) =>
    decodeFloatRows(descriptors, DESCRIPTOR_LENGTH).map((descriptor) => descriptor.subarray(COLOUR_LENGTH)),
  );
  const texture = fitDiscriminantAxes(productTextures, VECTOR_LENGTH - COLOUR_LENGTH);
  const axes = Matrix.eye(VECTOR_LENGTH, DESCRIPTOR_LENGTH).setSubMatrix(
    texture.axes,
    COLOUR_LENGTH,
    COLOUR_LENGTH,
  );
  return encodeProjection({
    mean: [...Array(COLOUR_LENGTH).fill(0), ...texture.mean],
    axes: axes.to2DArray(),
  });
}
