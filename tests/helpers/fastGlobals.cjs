// Preloaded in each Jest worker. In a default vm context, every read of a global goes through a C++ interceptor.
// React makes such reads per element and the image code per pixel, so Jest's contexts get an ordinary global object.
const vm = require('node:vm');

const { createContext } = vm;
vm.createContext = (contextObject = vm.constants.DONT_CONTEXTIFY, options) =>
  createContext(contextObject, options);
