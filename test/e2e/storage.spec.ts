import { test } from './support/faults/fixtures';
import { defineStorageTests } from './support/faults/storage-tests';

test.describe('on the development S3 server', () => defineStorageTests(test));
