import type { premium as english } from '../en/premium'

export const premium: typeof english = {
  title: 'Nâng cấp',
  headline: 'Songround Premium',
  description: 'Tiệc đông hơn, danh sách dài hơn và chấm điểm sau mỗi bài hát.',
  feature: 'Tính năng',
  free: 'Miễn phí',
  included: 'Có',
  excluded: 'Không',
  unlimited: 'Không giới hạn',
  features: {
    memberCount: 'Số người trong phòng',
    playlistCount: 'Danh sách phát',
    songCount: 'Số bài mỗi danh sách',
    scoring: 'Chấm điểm và đánh giá sao',
    moveToTop: 'Đưa bài lên đầu'
  },
  status: {
    free: 'Bạn đang dùng gói miễn phí',
    active: 'Bạn đang có Premium',
    yearly: 'Bạn có Premium đến {{date}}',
    lifetime: 'Bạn có Premium trọn đời'
  },
  stores: {
    apple: 'App Store',
    google: 'Google Play'
  },
  offers: {
    yearly: {
      label: 'Theo năm',
      price: '{{price}} mỗi năm',
      buy: 'Đăng ký',
      terms:
        'Tính phí vào tài khoản {{store}} của bạn. Tự gia hạn mỗi năm, trừ khi bạn hủy tại đó trước ít nhất 24 giờ.'
    },
    lifetime: {
      label: 'Trọn đời',
      price: '{{price}} một lần',
      buy: 'Mua trọn đời',
      terms: 'Tính phí một lần vào tài khoản {{store}} của bạn. Không gia hạn.'
    }
  },
  subscriberTerms:
    'Mua trọn đời không tự dừng gói theo năm. Hãy hủy gói đó trong tài khoản {{store}} của bạn.',
  manageSubscription: 'Quản lý gói đăng ký',
  restore: 'Khôi phục giao dịch',
  signInPrompt: 'Premium gắn với tài khoản, vì vậy hãy đăng nhập để mua hoặc khôi phục.',
  webNote:
    'Premium được mua trong ứng dụng Songround trên điện thoại và đi theo tài khoản. Hãy đăng nhập ở đó bằng cùng địa chỉ email để dùng được cả ở đây.',
  activated: 'Đã bật Premium',
  restored: 'Đã khôi phục giao dịch',
  nothingToRestore: 'Tài khoản cửa hàng này không có giao dịch Premium nào còn hiệu lực.',
  storeUnreachable: 'Cửa hàng không phản hồi. Hãy kiểm tra bạn đã đăng nhập cửa hàng rồi thử lại.',
  purchaseFailed:
    'Cửa hàng không hoàn tất được giao dịch. Nếu bạn đã bị trừ tiền, hãy dùng Khôi phục giao dịch.',
  verificationSlow:
    'Việc xác nhận giao dịch lâu hơn bình thường. Nếu Premium chưa bật, hãy dùng Khôi phục giao dịch.',
  verificationFailed:
    'Chưa xác nhận được giao dịch của bạn. Hãy dùng Khôi phục giao dịch để thử lại; bạn sẽ không phải trả hai lần.'
}
