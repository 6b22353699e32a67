import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { describeVersion2View, VERSION_2_DESCRIPTOR_LENGTH } from '../descriptor/describeVersion2View.js';
import { calculateViewDescriptor, DESCRIPTOR_LENGTH } from '../descriptor/viewDescriptor.js';

/** Increment whenever stored descriptors, features, projections or vectors would change. */
export const DESCRIPTOR_VERSION = 3;

/** The versions of a stored index that can be searched. A vector starts with colourLength colour values. */
export const DESCRIPTOR_FORMATS = {
  2: {
    calculateViewDescriptor: describeVersion2View,
    descriptorLength: VERSION_2_DESCRIPTOR_LENGTH,
    colourLength: 0,
  },
  [DESCRIPTOR_VERSION]: {
    calculateViewDescriptor,
    descriptorLength: DESCRIPTOR_LENGTH,
    colourLength: COLOUR_LENGTH,
  },
};
