import { inspect } from 'node:util';
import { getCollectionDefinition, parseDocument } from '@porchlight/common/collections';
import { HOUR_MS } from '@porchlight/common/limits';
import { tryDirectWrite, tryMutation } from './requests.js';

const PRIVILEGED_FIELDS = { plan: 'premium', role: 'owner', points: 999, storageQuotaBytes: 1e15 };
const TRANSPORTS = { rules: tryDirectWrite, commitMutations: tryMutation };

const resolveFields = (fields, context) => (typeof fields === 'function' ? fields(context) : fields);
const splitFields = (fields) => Object.entries(fields).map(([name, value]) => ({ [name]: value }));

function createDifferentValue(value) {
  if (typeof value === 'number') return value + 1;
  return typeof value === 'boolean' ? !value : 'forged';
}

/** Fields that no client may write, whatever the collection. */
function getForgedFields(permissionCase, sampleContext) {
  const { ownerField, syncFieldNames } = permissionCase;
  const clientFields = permissionCase.getFields(sampleContext);
  const farFuture = sampleContext.now + HOUR_MS;
  const forgedSyncFields = [
    { updatedAt: new Date(0) },
    { createdAt: new Date(0) },
    { updatedBy: 'anotherUser' },
    { editedAt: farFuture },
    { editedAt: 'now' },
    { deletedAt: 'yesterday' },
    { fieldEditedAt: { deletedAt: farFuture } },
    { fieldEditedAt: [] },
  ].filter((fields) => syncFieldNames.includes(Object.keys(fields)[0]));
  return [
    ...splitFields(PRIVILEGED_FIELDS).filter((fields) => !(Object.keys(fields)[0] in clientFields)),
    ...Object.entries(permissionCase.getServerFields(sampleContext)).map(([name, value]) => ({
      [name]: createDifferentValue(value),
    })),
    ...(ownerField ? [({ userIds }) => ({ [ownerField]: userIds.otherAdult })] : []),
    ({ spaceId }) => ({ spaceId: `other-${spaceId}` }),
    ...forgedSyncFields,
  ];
}

/** Returns cells (see createAccessCells) in which the most privileged writer sends valid and invalid values. */
export function createValidationCells(permissionCase, sampleContext) {
  const { getFields, getChangedFields, limits, isQueued } = permissionCase;
  const selectActor = (actors) => (actors.includes('owner') ? 'owner' : actors[0]);
  const writes = [
    { operation: 'create', actor: selectActor(permissionCase.creators), state: 'missing' },
    { operation: 'update', actor: selectActor(permissionCase.updaters), state: 'stored' },
  ].filter(({ actor }) => actor);
  const deleter = selectActor(permissionCase.deleters);
  const deletions = deleter ? [{ operation: 'delete', actor: deleter, state: 'stored' }] : [];
  const updates = writes.filter(({ operation }) => operation === 'update');
  const queuedTransports = isQueued ? ['commitMutations'] : [];

  function createCells(selectedWrites, variants, buildEdit, options = {}) {
    const { isExpected = false, transports = ['rules', ...queuedTransports] } = options;
    const describeVariant = (variant) =>
      inspect(resolveFields(variant, sampleContext), { maxStringLength: 24, maxArrayLength: 2, breakLength: Infinity });
    return selectedWrites.flatMap(({ operation, ...target }) =>
      variants.flatMap((variant) =>
        transports.map((transport) => ({
          title: `${transport}: ${operation} with ${describeVariant(variant)}`,
          ...target,
          isOwn: true,
          isExpected,
          tryRequest: (fixture) =>
            TRANSPORTS[transport](fixture, {
              operation,
              ...buildEdit(resolveFields(variant, fixture.context), fixture.context, operation),
            }),
        })),
      ),
    );
  }

  const getValidFields = (context, operation) =>
    ({ create: getFields, update: getChangedFields })[operation]?.(context) ?? {};
  const replaceFields = (fields, context) => ({ fields: { ...getFields(context), ...fields } });
  const addOverrides = (overrides, context, operation) => ({ fields: getValidFields(context, operation), overrides });
  const replaceTarget = (target, context, operation) => ({ fields: getValidFields(context, operation), target });

  const sampleEntries = Object.entries(getFields(sampleContext));
  const wrongTypes = sampleEntries.map(([name, value]) => ({
    [name]: value?.constructor === Object ? 7 : { wrong: 'type' },
  }));
  const contentEntry = sampleEntries.find(([name]) => !permissionCase.tombstoneFieldNames.includes(name));
  const validFields = [...permissionCase.validFields, ...limits.map(({ atLimit }) => atLimit)];
  const invalidFields = [...permissionCase.invalidFields, ...limits.map(({ pastLimit }) => pastLimit), ...wrongTypes];
  const invalidTargets = [
    { documentId: 'parent/children/child' },
    { documentId: '..' },
    ({ spaceId }) => ({ spaceId: `${spaceId}/children/child` }),
    ({ spaceId }) => ({ spaceId: `other-${spaceId}` }),
  ];
  return [
    createCells(writes.slice(0, 1), validFields, replaceFields, { isExpected: true }),
    createCells(writes, invalidFields, replaceFields),
    createCells(updates, permissionCase.invalidUpdates, replaceFields),
    createCells([...writes, ...deletions], getForgedFields(permissionCase, sampleContext), addOverrides),
    createCells(deletions, contentEntry ? [Object.fromEntries([contentEntry])] : [], addOverrides),
    createCells(writes, invalidTargets, replaceTarget, { transports: queuedTransports }),
    createCells(writes, permissionCase.malformedFields, replaceFields, { transports: queuedTransports }),
    permissionCase.malformedFields.map((fields) => ({
      title: `parseDocument with ${inspect(fields)}`,
      actor: 'owner',
      isOwn: true,
      state: 'stored',
      isExpected: false,
      tryRequest: ({ storedDocument, context }) =>
        parseDocument(getCollectionDefinition(permissionCase.collection), {
          ...storedDocument,
          createdAt: context.now,
          updatedAt: context.now,
          ...resolveFields(fields, context),
        }) !== null,
    })),
  ].flat();
}
