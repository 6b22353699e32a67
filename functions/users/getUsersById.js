/** Returns a Map from each user's ID to their { name, active, monthlyTarget }. */
export async function getUsersById({ firestore }) {
  const { docs } = await firestore.collection('User').select('name', 'active', 'monthlyTarget').get();
  return new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
}
