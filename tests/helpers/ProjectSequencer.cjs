const { default: DefaultSequencer } = require('@jest/test-sequencer');

const getProjectName = (test) => test.context.config.displayName.name;

const GROUP_PREDICATES = [
  // The longest file, which the other workers would otherwise wait for at the end.
  (test) => getProjectName(test) === 'browser',
  // One worker fills the Babel cache. Workers that start on phone tests together all compile the same modules.
  (test) => getProjectName(test) === 'ios' && test.path.endsWith('acceptanceChecks.test.js'),
  // A worker resolves and compiles modules once per platform, so each platform's files run together.
  (test) => !['ios', 'android'].includes(getProjectName(test)),
  (test) => getProjectName(test) === 'ios',
  (test) => getProjectName(test) === 'android',
];

const getGroupIndex = (test) => GROUP_PREDICATES.findIndex((isInGroup) => isInGroup(test));

/** Runs the groups in turn, and each group's files in Jest's default order. */
module.exports = class ProjectSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getGroupIndex(first) - getGroupIndex(second));
  }
};
