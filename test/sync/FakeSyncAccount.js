import {buildErrorResponse} from 'test/api/createFakeHttpAdapter';

function getContentKey(body) {
    return body && JSON.stringify([body.name, body.kind, body.sourceCode, body.dataDisk, body.originId, body.isThumbnailChosen ? body.thumbnail : null]);
}

function hasSeenContent(record, baseRevision) {
    return record.contentRevision <= baseRevision && baseRevision <= record.revision;
}

function presentProgram({id, revision, body}) {
    return {...body, id, revision};
}

/** One account's programs on the fake server, under the rules of server/dotcade_server/services/sync.py. */
export class FakeSyncAccount {
    records = new Map();
    pageSize = 100;

    #changeNumber = 0;

    listChanges(since) {
        const records = [...this.records.values()].filter(({changeNumber}) => changeNumber > Number(since));
        const page = records.sort((first, second) => first.changeNumber - second.changeNumber).slice(0, this.pageSize);
        const data = {
            programs: page.filter(({body}) => body).map(presentProgram),
            tombstones: page.filter(({body}) => !body).map(({id, revision}) => ({id, revision})),
            cursor: String(page.at(-1)?.changeNumber ?? Number(since)),
            hasMore: page.length < records.length,
        };
        return {data};
    }

    putProgram(id, {revision: proposedRevision, baseRevision, mutationId, hasEdits, ...body}) {
        const stored = this.#getRecord(id);
        const repeatedMutation = Object.values(stored.mutations).find((mutation) => mutation.mutationId === mutationId);
        if (repeatedMutation) {
            return {data: {id, revision: repeatedMutation.revision}};
        }
        if (!stored.body && !hasEdits && stored.revision > baseRevision) {
            return buildErrorResponse(404, 'not_found');
        }
        const hasSameContent = getContentKey(stored.body) === getContentKey(body);
        if (stored.body && baseRevision !== stored.revision) {
            if (!hasSameContent && !hasSeenContent(stored, baseRevision)) {
                return buildErrorResponse(409, 'sync_conflict', {remote: presentProgram(stored)});
            }
            body.publishedItemId ??= stored.body.publishedItemId;
        }
        const revision = Math.max(proposedRevision, stored.revision + 1);
        const mutations = {...stored.mutations, [body.deviceId]: {mutationId, revision}};
        return this.#saveRecord({id, revision, contentRevision: hasSameContent ? stored.contentRevision : revision, body, mutations});
    }

    deleteProgram(id, baseRevision) {
        const stored = this.#getRecord(id);
        if (!stored.body) {
            return {data: {id, revision: stored.revision}};
        }
        if (!hasSeenContent(stored, baseRevision)) {
            return buildErrorResponse(409, 'sync_conflict', {remote: presentProgram(stored)});
        }
        return this.#saveRecord({...stored, revision: stored.revision + 1, contentRevision: stored.revision + 1, body: null});
    }

    #getRecord(id) {
        return this.records.get(id) ?? {id, revision: 0, contentRevision: 0, body: null, mutations: {}};
    }

    #saveRecord(record) {
        this.#changeNumber += 1;
        this.records.set(record.id, {...record, changeNumber: this.#changeNumber});
        return {data: {id: record.id, revision: record.revision}};
    }
}
