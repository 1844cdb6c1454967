import {listVisibleRecords} from '../visibleRecords';

const FIRST = {id: 'first', ownerId: 'owner'};
const SECOND = {id: 'second', ownerId: 'other owner'};

describe('listVisibleRecords', () => {
    it('lists a record that occurs in two pages once, at its first position', () => {
        expect(listVisibleRecords([[FIRST, SECOND], [FIRST]], [])).toEqual([FIRST, SECOND]);
    });

    it('omits the records of a blocked author', () => {
        expect(listVisibleRecords([[FIRST, SECOND]], [{id: 'owner', handle: 'owner'}])).toEqual([SECOND]);
    });
});
