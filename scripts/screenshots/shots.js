const fs = require('node:fs');
const path = require('node:path');

const {LOGIN_KEYS} = require('../../dev/demo/people');
const {ROOT_DIRECTORY} = require('../../dev/stack/paths');
const screens = require('../../e2e/screens');

const SHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/screenshots');
const ROLES = Object.keys(LOGIN_KEYS);
const STATES = ['content', 'loading', 'empty', 'error', 'offline'];

function listScreenShots(screen) {
  return STATES.flatMap(state =>
    ROLES.map(role => ({
      name: `${screen.name}-${state}-${role}`,
      path: screen.path,
      role,
      state,
    })),
  );
}

function listFeatureShots(fileName) {
  const feature = path.parse(fileName).name;
  return require(path.join(SHOT_DIRECTORY, fileName)).map(shot => ({
    ...shot,
    name: `${feature}-${shot.name}`,
  }));
}

/**
 * Returns the shots whose name starts with one of `namePrefixes`, or all without any. The shots
 * of one screen form a group, since only they can turn out to show the same.
 */
function loadShotGroups(namePrefixes) {
  const isSelected = shot =>
    namePrefixes.length === 0 ||
    namePrefixes.some(prefix => shot.name.startsWith(prefix));
  const featureShots = fs.readdirSync(SHOT_DIRECTORY).flatMap(listFeatureShots);

  const groups = [
    ...screens.map(listScreenShots),
    ...featureShots.map(shot => [shot]),
  ]
    .map(shots => shots.filter(isSelected))
    .filter(shots => shots.length > 0);
  if (groups.length === 0) {
    throw new Error(`No shot's name starts with ${namePrefixes.join(' or ')}.`);
  }
  return groups;
}

module.exports = {ROLES, loadShotGroups};
