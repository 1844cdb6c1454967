import {assignAccount, selectForeignPrograms} from 'core/sync/accounts';
import {readDoubleBufferedFile, writeDoubleBufferedFile} from 'infra/storage/doubleBufferedFile';

/** Remembers which account last synced on this device, so that another account is asked before it receives the programs that are here. */
export class AccountSwitch {
    #fileSystem;
    #programStore;
    #directory;
    #lastAccountId;

    /** @param {Pick<import('./SyncEngine').SyncDependencies, 'fileSystem' | 'programStore'>} dependencies */
    constructor({fileSystem, programStore}) {
        this.#fileSystem = fileSystem;
        this.#programStore = programStore;
        this.#directory = `${fileSystem.documentsDirectory}/sync/lastAccount`;
    }

    /** @returns {import('infra/storage/ProgramSummaries').ProgramSummary[]} The library's programs that do not sync to `accountId`. */
    listForeignPrograms(accountId) {
        return selectForeignPrograms(this.#programStore.getSummaries(), {accountId, lastAccountId: this.#lastAccountId ?? null});
    }

    /** @returns {Promise<boolean>} Whether the account can sync. If not, its user must first decide through `completeSwitch`. */
    async beginSwitch(accountId) {
        this.#lastAccountId ??= (await readDoubleBufferedFile(this.#fileSystem, this.#directory))?.accountId;
        if (this.#lastAccountId !== accountId && this.listForeignPrograms(accountId).length === 0) {
            await this.completeSwitch(accountId, false);
        }
        return this.#lastAccountId === accountId;
    }

    /**
     * @param {string} accountId
     * @param {boolean} includesPrograms Whether the foreign programs move to `accountId`. Otherwise they stay with their former account.
     */
    async completeSwitch(accountId, includesPrograms) {
        for (const summary of this.listForeignPrograms(accountId)) {
            const ownerId = includesPrograms ? accountId : (summary.accountId ?? this.#lastAccountId);
            if (ownerId !== summary.accountId) {
                await this.#programStore.runTransaction(
                    summary.id,
                    async ({program, writeProgram}) => program && writeProgram(assignAccount(program, ownerId)),
                );
            }
        }
        await writeDoubleBufferedFile(this.#fileSystem, this.#directory, {accountId});
        this.#lastAccountId = accountId;
    }
}
