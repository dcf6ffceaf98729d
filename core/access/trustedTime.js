/**
 * The server's time, carried forward by the device's clock. A reading is
 * `{time, deviceTime}`. Only forward movement counts, so setting the clock back
 * gains nothing; a wrong jump forward lasts until the next reading from the server.
 */
export const advanceTrustedTime = (reading, deviceTime) => ({
  time: reading.time + Math.max(0, deviceTime - reading.deviceTime),
  deviceTime,
});
