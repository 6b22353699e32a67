import React from 'react';
import developmentRuntime from 'react/jsx-dev-runtime';
import runtime from 'react/jsx-runtime';

const STACK_TRACE_LIMIT = 10;

/** React captures a stack trace for each element that it creates, only to add line numbers to its warnings. */
function disableStackTraces(moduleExports, functionName) {
  const createElement = moduleExports[functionName];
  moduleExports[functionName] = (...args) => {
    Error.stackTraceLimit = undefined;
    try {
      return createElement(...args);
    } finally {
      Error.stackTraceLimit = STACK_TRACE_LIMIT;
    }
  };
}

disableStackTraces(React, 'createElement');
disableStackTraces(runtime, 'jsx');
disableStackTraces(runtime, 'jsxs');
disableStackTraces(developmentRuntime, 'jsxDEV');

// The preset's mock function would record each of React's calls.
performance.now = Date.now;
