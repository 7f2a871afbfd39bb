import { describeContract } from './contract.js'
import { startTestServer } from '../support/server.js'

describeContract('the real server', await startTestServer())
