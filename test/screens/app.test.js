// The suites share one test file, because loading the app takes as long as ten of their tests.
import './support/testApp';
import './suites/signIn';
import './suites/feed';
import './suites/discover';
import './suites/myRuns';
import './suites/postRun';
import './suites/editRun';
import './suites/runDetail';
import './suites/hostTools';
import './suites/chat';
import './suites/messages';
import './suites/friends';
import './suites/clubs';
import './suites/notifications';
import './suites/account';
import './suites/backButton';
