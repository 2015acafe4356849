export { SIGNAL_GAP_MS } from './fix'
