import { YOUTUBE_TERMS_URL, type LegalDocument } from './legal-document'

export const vietnameseTerms: LegalDocument = {
  sections: [
    {
      title: 'Sử dụng Songround',
      paragraphs: [
        'Songround quản lý hàng chờ karaoke chung và phát trên màn hình của bạn. Khi sử dụng, bạn đồng ý với các điều khoản này và chính sách quyền riêng tư.'
      ],
      links: [{ label: 'Chính sách quyền riêng tư', url: '/privacy' }]
    },
    {
      title: 'Video',
      paragraphs: [
        'Video đến từ YouTube và được phát bằng trình phát nhúng của YouTube. Khi sử dụng Songround, bạn đồng ý chịu sự ràng buộc của Điều khoản dịch vụ của YouTube.',
        'Chúng tôi không sở hữu, lưu trữ hay tải xuống video. Video có thể kèm quảng cáo của YouTube hoặc ngừng khả dụng bất cứ lúc nào. Nếu phát ở nơi công cộng hoặc cơ sở kinh doanh, bạn tự chịu trách nhiệm về giấy phép.'
      ],
      links: [{ label: 'Điều khoản dịch vụ của YouTube', url: YOUTUBE_TERMS_URL }]
    },
    {
      title: 'Tên và danh sách phát',
      paragraphs: [
        'Không dùng tên hiển thị, tên phòng hay tên danh sách phát trái pháp luật, thù ghét, khiêu dâm, quấy rối hoặc mạo danh người khác. Chúng tôi có thể gỡ nội dung đó cùng tài khoản liên quan. Chủ phòng có thể mời bất kỳ ai ra khỏi phòng của mình.'
      ]
    },
    {
      title: 'Premium',
      paragraphs: [
        'Premium cho phép phòng đông hơn, danh sách phát nhiều và dài hơn, chấm điểm và Đưa lên đầu. Xem video luôn miễn phí, và Premium không loại bỏ quảng cáo của YouTube.',
        'Bạn mua qua App Store hoặc Google Play; các cửa hàng này xử lý thanh toán và hoàn tiền. Gói theo năm tự gia hạn cho đến khi bạn hủy tại đó; xóa tài khoản hay gỡ ứng dụng không hủy gói. Gói trọn đời chỉ trả một lần và có hiệu lực chừng nào Songround còn hoạt động.',
        'Mỗi giao dịch thuộc về một tài khoản Songround. Khi Premium hết hạn, bạn vẫn giữ các danh sách phát và có thể thêm tiếp khi đã ở dưới giới hạn miễn phí.'
      ]
    },
    {
      title: 'Khả năng cung cấp',
      paragraphs: [
        'Songround được cung cấp theo hiện trạng và có thể thay đổi hoặc gián đoạn. Không điều nào ở đây hạn chế quyền của bạn theo luật bảo vệ người tiêu dùng. Bạn có thể ngừng sử dụng và xóa tài khoản bất cứ lúc nào.'
      ]
    }
  ],
  contact: {
    title: 'Liên hệ',
    paragraphs: [
      'Hãy gửi thư cho chúng tôi nếu bạn có câu hỏi hoặc muốn báo cáo một tên hay danh sách phát công khai.'
    ]
  }
}
