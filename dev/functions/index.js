// CommonJS, because an ES module would have to list every function by name.
const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');

const { createFunctions } = require('../../functions/createFunctions.js');
const { createRecordingPushGateway } = require('./recordingPushGateway.mjs');

const db = getFirestore(initializeApp());

module.exports = createFunctions({ pushGateway: createRecordingPushGateway(db) });
