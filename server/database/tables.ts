import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { CommissionTables } from '../commissions/tables';
import type { CompanyTables } from '../company/tables';
import type { CustomerTables } from '../customers/tables';
import type { JobTables } from '../jobs/tables';
import type { RenewalTables } from '../renewals/tables';
import type { StaffTables } from '../staff/tables';
import type { StockTables } from '../stock/tables';
import type { ThrottleTables } from '../throttle/tables';
import type { VehicleTables } from '../vehicles/tables';

export interface Tables
  extends
    AuthTables,
    BillingTables,
    CommissionTables,
    CompanyTables,
    CustomerTables,
    JobTables,
    RenewalTables,
    StaffTables,
    StockTables,
    ThrottleTables,
    VehicleTables {}
