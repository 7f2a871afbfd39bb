import { describeContract } from './contract.js'
import { startStandIn } from '../msw/standIn.js'

describeContract('the msw stand-in', startStandIn())
