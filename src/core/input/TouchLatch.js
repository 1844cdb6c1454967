/** @typedef {{x: number, y: number}} Point */

/** The touchscreen's state, sampled once a frame, so that a stroke's first point, last point and release each get a frame. */
export class TouchLatch {
    pendingEvents = [];
    sampledPoint = null;
    isTouching = false;

    /** @param {Point | null} point In console pixels; null when the finger lifts. */
    setPoint(point) {
        if (point === null && !this.isTouching) {
            return;
        }
        const isMove = point !== null && this.isTouching;
        if (isMove && this.pendingEvents[this.pendingEvents.length - 1]?.isMove) {
            this.pendingEvents.pop();
        }
        this.pendingEvents.push({point, isMove});
        this.isTouching = point !== null;
    }

    /** @returns {Point | null} The touch for the next frame. */
    takeSample() {
        if (this.pendingEvents.length > 0) {
            this.sampledPoint = this.pendingEvents.shift().point;
        }
        return this.sampledPoint;
    }
}
