rules_version = '2';
service cloud.firestore {
 match /databases/{database}/documents {
 match /{d=**} { allow read: if false; } }
}
