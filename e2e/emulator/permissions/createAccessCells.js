import { ACTORS } from './defineCase.js';
import { tryDirectWrite, tryGet, tryHardDelete, tryList, tryListGroup, tryListOwn, tryMutation } from './requests.js';

/**
 * Returns one cell for each actor and operation. A cell is `{ title, actor, isOwn, state, isExpected, tryRequest }`,
 * where isExpected says whether the request must be allowed.
 */
export function createAccessCells(permissionCase) {
  const { readers, ownReaders, editors, deletersForOwner, restorers, isQueued } = permissionCase;
  const { getFields, getChangedFields } = permissionCase;

  const createRow = (title, target, allowedActors, tryRequest) =>
    ACTORS.map((actor) => ({ title, actor, ...target, isExpected: allowedActors.includes(actor), tryRequest }));

  function createWriteRows(title, target, allowedActors, operation, getEditFields = () => ({})) {
    const buildEdit = ({ context }) => ({ operation, fields: getEditFields(context) });
    return [
      createRow(`rules: ${title}`, target, target.isOwn ? allowedActors : [], (fixture) =>
        tryDirectWrite(fixture, buildEdit(fixture)),
      ),
      createRow(`commitMutations: ${title}`, target, isQueued ? allowedActors : [], (fixture) =>
        tryMutation(fixture, buildEdit(fixture)),
      ),
    ].flat();
  }

  const own = { isOwn: true, state: 'stored' };
  const assigned = { isOwn: true, state: 'assigned' };
  const another = { isOwn: false, state: 'stored' };
  const restorersForOwner = deletersForOwner.filter((actor) => restorers.includes(actor));
  return [
    createRow('get own', assigned, [...readers, ...ownReaders], tryGet),
    createRow("get another's", another, readers, tryGet),
    createRow('list', another, permissionCase.listers, tryList),
    permissionCase.ownReadField ? createRow('list own', assigned, permissionCase.ownListers, tryListOwn) : [],
    createRow('list the collection group', another, [], tryListGroup),
    createWriteRows('create', { ...own, state: 'missing' }, permissionCase.creators, 'create', getFields),
    createWriteRows('update own', own, permissionCase.updaters, 'update', getChangedFields),
    createWriteRows('delete own', own, permissionCase.deleters, 'delete'),
    isQueued && permissionCase.deleters.length > 0
      ? [
          createWriteRows('restore own', { ...own, state: 'deleted' }, restorers, 'restore', getFields),
          createWriteRows(
            "restore another's",
            { ...another, state: 'deleted' },
            restorersForOwner,
            'restore',
            getFields,
          ),
        ]
      : [],
    createWriteRows("update another's", another, editors, 'update', getChangedFields),
    createWriteRows("delete another's", another, deletersForOwner, 'delete'),
    permissionCase.specialEdits.flatMap(({ fields, editors: fieldEditors }) => [
      createWriteRows(`update own ${Object.keys(fields)}`, own, permissionCase.updaters, 'update', () => fields),
      createWriteRows(`update another's ${Object.keys(fields)}`, another, fieldEditors, 'update', () => fields),
    ]),
    createRow('hard-delete own', own, permissionCase.hardDeleters, tryHardDelete),
    createRow("hard-delete another's", another, [], tryHardDelete),
  ].flat(2);
}
